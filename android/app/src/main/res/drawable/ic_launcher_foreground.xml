<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M39.6,33H52.5V42H33L37,34.5Q37.8,33 39.6,33ZM55.5,33H68.4Q70.2,33 71,34.5L75,42H55.5Z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M33,45H75V71Q75,75 71,75H37Q33,75 33,71ZM42.5,60.5L51,69L66,54L62.5,50.5L51,62L46,57Z" />
</vector>
