<!-- assets/icon.svg for Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path android:fillColor="#4f46e5" android:pathData="M4,50 a46,46 0 1,0 92,0 a46,46 0 1,0 -92,0 Z" />
    <group android:scaleX="0.8" android:scaleY="0.8" android:translateX="10" android:translateY="10">
        <path
            android:pathData="M20,70 L38,52 L52,63 L76,34"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
        <path android:fillColor="#ffffff" android:pathData="M67,34 a9,9 0 1,0 18,0 a9,9 0 1,0 -18,0 Z" />
    </group>
</vector>
