<resources>
    <string name="app_name" translatable="false">Kulis Dev</string>
</resources>
