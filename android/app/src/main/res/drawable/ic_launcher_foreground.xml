<!-- The bubble of assets/logo.svg. The triangle is transparent, so this is also the themed icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="78"
    android:viewportHeight="78">
    <group
        android:translateX="15"
        android:translateY="15">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M17,11 h14 a8,8 0 0 1 8,8 v7 a8,8 0 0 1 -8,8 h-8 l-6.4,5.1 a1,1 0 0 1 -1.6,-0.8 v-4.55 A8,8 0 0 1 9,26 v-7 a8,8 0 0 1 8,-8 z M20,17.8 V27.2 a1,1 0 0 0 1.507,0.862 l8,-4.7 a1,1 0 0 0 0,-1.724 l-8,-4.7 A1,1 0 0 0 20,17.8 z" />
    </group>
</vector>
