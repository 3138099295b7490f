<?xml version="1.0" encoding="utf-8"?>
<!--
  From Android 12, allowBackup does not cover device-to-device transfer. A draft's video still holds
  its location, and the stored tokens cannot be decrypted without this device's Keystore.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
