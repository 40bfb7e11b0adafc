<!-- The logo of assets/icon.svg, inside the safe zone of an adaptive icon and of the splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.6" android:scaleY="0.6" android:translateX="24" android:translateY="24">
        <path
            android:pathData="M20,70 L38,52 L52,63 L76,34"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
        <path android:fillColor="#ffffff" android:pathData="M67,34 a9,9 0 1,0 18,0 a9,9 0 1,0 -18,0 Z" />
    </group>
</vector>
