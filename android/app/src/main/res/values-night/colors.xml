<resources>
    <color name="accent">#3AD04B</color>
    <color name="background">#0A0A0B</color>
</resources>
