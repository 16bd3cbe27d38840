<resources>
    <color name="accent">#93ABFF</color>
    <color name="background">#0A0A0A</color>
</resources>
