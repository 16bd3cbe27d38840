<!-- JavaScript names this drawable, so the resource shrinker finds no reference to it. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
