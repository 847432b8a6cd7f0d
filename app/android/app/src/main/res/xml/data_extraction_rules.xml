<!-- From Android 12, allowBackup="false" disables cloud backup but not device-to-device transfer. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="root" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
