<resources>
    <!-- The shield with its pin cut out, on a 100 by 100 canvas. -->
    <string name="logo_path" translatable="false">M50,6 L84,18 Q87,19 87,22 V48 C87,70 72,86 50,95 C28,86 13,70 13,48 V22 Q13,19 16,18 Z M50,25 C39.5,25 31.5,33 31.5,43.2 C31.5,56 50,75 50,75 S68.5,56 68.5,43.2 C68.5,33 60.5,25 50,25 Z M50,36 a7.2,7.2 0 1 0 0,14.4 a7.2,7.2 0 1 0 0,-14.4 Z</string>
</resources>
