<!-- Generated from packages/theme by "npm run generate:brand". -->
<resources>
    <color name="app_background">#FAF8F4</color>
    <color name="app_primary">#27406E</color>
</resources>
