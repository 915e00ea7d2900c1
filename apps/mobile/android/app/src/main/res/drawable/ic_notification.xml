<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="56" android:viewportHeight="56">
    <group android:translateX="-26" android:translateY="-26">
        <path android:fillColor="#FFFFFF" android:pathData="M52.2 63C51.8 54 52.8 49 56.6 43.6L58.6 45C55.6 49.6 54.7 54 55.1 63Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M55.4 47.6C53.2 37 60 29.4 72.4 29.6C73.4 41 66.6 48.6 55.4 47.6Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M53.6 54.4C43.6 55.6 37 49.6 36.8 39.4C47.4 38.4 54.2 44.4 53.6 54.4Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M36.4 62H71.6Q74 62 73.7 64.4C72.6 73.6 64.6 79.6 54 79.6C43.4 79.6 35.4 73.6 34.3 64.4Q34 62 36.4 62Z" />
    </group>
</vector>
