<!-- The logo of assets/icon.svg. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:scaleX="1.3" android:scaleY="1.3" android:translateX="-15" android:translateY="-15">
        <path
            android:pathData="M20,70 L38,52 L52,63 L76,34"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
        <path android:fillColor="#ffffff" android:pathData="M67,34 a9,9 0 1,0 18,0 a9,9 0 1,0 -18,0 Z" />
    </group>
</vector>
