<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/drawIcon.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#81b0ff"
        android:fillType="evenOdd"
        android:pathData="M35,39l27.5,-8.3a5,5 0 0 1 6.3,3.6l1.2,4.7z M37,42h34a7,7 0 0 1 7,7v2h-9.5a7.5,7.5 0 0 0 0,15h9.5v2a7,7 0 0 1 -7,7h-34a7,7 0 0 1 -7,-7v-19a7,7 0 0 1 7,-7z M44.09,49.59l-6.5,6.5a2,2 0 0 0 2.82,2.82l3.09,-3.08v10.17a2,2 0 0 0 4,0v-10.17l3.09,3.08a2,2 0 0 0 2.82,-2.82l-6.5,-6.5a2,2 0 0 0 -2.82,0z M68.5,53.5h9.5a2,2 0 0 1 2,2v6a2,2 0 0 1 -2,2h-9.5a5,5 0 0 1 0,-10z M66.75,58.5a2,2 0 0 1 4,0a2,2 0 0 1 -4,0z" />
</vector>
