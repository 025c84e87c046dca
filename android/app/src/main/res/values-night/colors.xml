<!-- The dark colors of src/constants/theme.ts. -->
<resources>
    <color name="surface">#0F131C</color>
    <color name="text">#F2F4F8</color>
    <color name="muted">#A3ACBD</color>
    <color name="primary">#7FA9FF</color>
    <color name="danger_tint">#401821</color>
</resources>
