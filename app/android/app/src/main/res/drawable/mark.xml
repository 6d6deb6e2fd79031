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
        android:pathData="M35,39l27.5,-8.3a5,5 0 0 1 6.3,3.6l1.2,4.7z M37,42h34a7,7 0 0 1 7,7v19a7,7 0 0 1 -7,7h-34a7,7 0 0 1 -7,-7v-19a7,7 0 0 1 7,-7z M44.5,51a2.5,2.5 0 0 1 5,0v5h5a2.5,2.5 0 0 1 0,5h-5v5a2.5,2.5 0 0 1 -5,0v-5h-5a2.5,2.5 0 0 1 0,-5h5z M66,58.5a3.25,3.25 0 0 1 6.5,0a3.25,3.25 0 0 1 -6.5,0z" />
</vector>
