<!-- The entries that need release/settings.json. A debug build has none of them. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <application>
        <meta-data android:name="com.bugsnag.android.API_KEY" android:value="${bugsnagApiKey}" />

        <activity android:name=".MainActivity" android:exported="true">
            <!-- Sign-in links and invitations. Each path matches on each host. -->
            <intent-filter android:autoVerify="true">
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data android:scheme="https" />
                <data android:host="${authDomain}" />
                <data android:host="${linkDomain}" />
                <data android:pathPrefix="/__/auth/links" />
                <data android:pathPrefix="/join/" />
            </intent-filter>
        </activity>
    </application>
</manifest>
