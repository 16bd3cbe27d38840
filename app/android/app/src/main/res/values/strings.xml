<resources>
    <string name="app_name">Lapwing</string>
    <string name="health_rationale_title">Your health data in Lapwing</string>
    <string name="health_rationale">Lapwing reads your workouts, with their routes and measurements, to add them to your activity log. It reads resting heart rate, heart rate variability, weight and sleep to show them beside your training.\n\nThis data stays on your phone, and on a computer only if you pair one. There is no account and no advertising. To name the place of a workout, its start point is rounded to about a kilometre and sent to a server that keeps nothing.\n\nLapwing never writes to Health Connect. You can withdraw access there at any time, and remove what was imported with Delete all data in Settings.\n\nPrivacy policy: %1$s</string>
</resources>
