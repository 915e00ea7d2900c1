<resources>
    <string name="app_name">Rifq</string>
    <string name="steps_privacy_title">Your steps and your privacy</string>
    <string name="steps_privacy_text">Rifq reads your daily step count from Health Connect to show your activity, streaks and reports. It reads nothing else there, and never adds or changes anything.\n\nYour step counts stay on this phone. They are not sent to our server, sold or used for advertising. Your step goal and the achievements you earn are saved with your account.\n\nSigning out or deleting your account erases the counts that Rifq keeps.\n\nYou can turn access off in Health Connect at any time. The rest of Rifq keeps working.</string>
</resources>
