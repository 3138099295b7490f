<!-- Generated from packages/theme by "npm run generate:brand". -->
<resources>
    <color name="app_background">#0F1420</color>
    <color name="app_primary">#A9C1F5</color>
</resources>
