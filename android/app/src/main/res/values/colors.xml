<!-- The light colors of src/constants/theme.ts. -->
<resources>
    <color name="surface">#FFFFFF</color>
    <color name="text">#15181F</color>
    <color name="muted">#586070</color>
    <color name="primary">#1A56DB</color>
    <color name="danger_tint">#FDECEE</color>
</resources>
