<!-- The brand colors of src/constants/theme.ts. -->
<resources>
    <color name="amber">#FFB938</color>
    <color name="navy">#12204A</color>
</resources>
