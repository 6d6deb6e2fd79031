<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds reach Metro and the sandbox over plain HTTP. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
