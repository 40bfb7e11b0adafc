<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and higher. Everything that is not included is excluded. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="async-storage/databases/user/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="async-storage/databases/user/" />
    </device-transfer>
</data-extraction-rules>
