<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.CREATE_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="daymark://add?source=voice{&amp;text}" />
      <parameter android:name="thing.name" android:key="text" />
    </intent>
  </capability>

  <shortcut android:shortcutId="add" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_add">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="daymark://add"
      android:targetPackage="APPLICATION_ID"
      android:targetClass="APPLICATION_ID.MainActivity" />
  </shortcut>

  <shortcut android:shortcutId="dictate" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_dictate">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="daymark://add?dictate=1"
      android:targetPackage="APPLICATION_ID"
      android:targetClass="APPLICATION_ID.MainActivity" />
  </shortcut>
</shortcuts>
