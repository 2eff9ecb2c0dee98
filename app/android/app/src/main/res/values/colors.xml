<resources>
    <color name="rotalight_primary">#1C6CA9</color>
    <color name="rotalight_light">#ACD3F1</color>
    <color name="rotalight_sun">#FCD34D</color>
</resources>
