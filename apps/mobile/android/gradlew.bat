@call "%~dp0..\..\..\node_modules\@react-native\gradle-plugin\gradlew.bat" %*
