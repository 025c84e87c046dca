<!-- The dark colors of src/constants/theme.ts. -->
<resources>
    <color name="fill">#1A1F2B</color>
    <color name="text">#F2F4F8</color>
    <color name="muted">#A3ACBD</color>
    <color name="primary">#7FA9FF</color>
    <color name="danger_tint">#401821</color>
    <color name="sos">#C8102E</color>
</resources>
