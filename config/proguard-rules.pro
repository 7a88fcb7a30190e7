# expo-speech-recognition passes every transcript to Log.d.
-assumenosideeffects class android.util.Log {
  public static int v(...);
  public static int d(...);
  public static int i(...);
}

# Expo modules convert their arguments by reflection, which R8's optimizer can break.
# ExpoSpeechService is excluded, because the log calls to remove are in that class.
-keep class !expo.modules.speechrecognition.ExpoSpeechService,expo.modules.** { *; }

# Crashlytics needs these attributes to symbolicate stack traces.
-keepattributes SourceFile,LineNumberTable
