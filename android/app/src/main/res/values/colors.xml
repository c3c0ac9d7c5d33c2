<resources>
    <color name="brand">#12389E</color>
</resources>
