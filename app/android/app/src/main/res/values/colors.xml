<resources>
    <color name="accent">#274DD3</color>
    <color name="background">#FAFAFA</color>
    <color name="brand">#274DD3</color>
</resources>
