package APPLICATION_ID

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

/** Forwards an assistant's note to quick add. Any app can send this intent, so it saves nothing itself. */
class CreateNoteActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)

    val text = intent.getCharSequenceExtra(Intent.EXTRA_TEXT)?.toString().orEmpty()
    val link = Uri.parse("daymark://add?source=voice").buildUpon().appendQueryParameter("text", text).build()
    startActivity(
      Intent(Intent.ACTION_VIEW, link, this, MainActivity::class.java).addFlags(Intent.FLAG_ACTIVITY_NEW_TASK)
    )
    finish()
  }
}
