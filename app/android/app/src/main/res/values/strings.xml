<resources>
    <string name="app_name" translatable="false">Kulis</string>
</resources>
