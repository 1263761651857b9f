<!-- The app icon as one colour: the status bar icon and the themed launcher icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M11.62,8.18A4.3,4.3 0,1 1,18.75 10.31L17,8.5Q15.9,7.5 14.8,8.5L13.2,10.1Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M1.5,17L8.3,7.6Q8.9,6.9 9.5,7.6L13.1,12.4L15.4,10.1Q15.9,9.6 16.4,10.1L22.5,17Z" />
    <path
        android:pathData="M5,20L10,20M13,20L19,20"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="1.8" />
</vector>
