<resources>
    <color name="accent">#06700C</color>
    <color name="background">#F4F4F5</color>
    <color name="logo_background">#08820E</color>
</resources>
