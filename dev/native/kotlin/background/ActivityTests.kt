package expo.modules.ongoingnotification.core

import app.bascule.testing.TestCase
import app.bascule.testing.expectEqual

private const val STALE_AT_MS = 300_000L
private const val DISMISS_AT_MS = 120_000L
private const val EXPIRES_AT_MS = 14_400_000L

private fun buildEntry(
    startsAtMs: Long,
    status: String,
) = NotificationEntry(startsAtMs, status, "#000000", "Title", "Text", subText = null, chipText = null, timer = null, progressRangeMs = null)

private fun buildNotification(
    status: String = "closed",
    staleAtMs: Long = STALE_AT_MS,
    dismissAtMs: Long? = null,
): OngoingNotification {
    val entries = listOf(buildEntry(0, status), buildEntry(staleAtMs, "unknown"))
    return OngoingNotification("{}", "bascule://bridge/main-st", "Live views", "Stop", entries, dismissAtMs)
}

private val CLOSED_ACTIVITY = RunningActivity(buildNotification(), startedAtMs = 0, expiresAtMs = EXPIRES_AT_MS, pushTimestampSec = 10)
private val OPEN_NOTIFICATION = buildNotification("open", dismissAtMs = DISMISS_AT_MS)
private val OPEN_ACTIVITY = CLOSED_ACTIVITY.copy(notification = OPEN_NOTIFICATION)

private fun listOrderingTests() =
    listOf(
        TestCase("a newer push is shown") {
            expectEqual(CLOSED_ACTIVITY.applyPush(OPEN_NOTIFICATION, 11)?.notification, OPEN_NOTIFICATION)
        },
        TestCase("a repeated push is ignored") {
            expectEqual(CLOSED_ACTIVITY.applyPush(OPEN_NOTIFICATION, 10), null)
        },
        TestCase("a push that arrives after a newer one is ignored") {
            expectEqual(checkNotNull(CLOSED_ACTIVITY.applyPush(buildNotification(), 12)).applyPush(OPEN_NOTIFICATION, 11), null)
        },
        TestCase("a delayed push does not replace newer data from the app") {
            val updated = checkNotNull(CLOSED_ACTIVITY.applyUpdate(buildNotification(staleAtMs = STALE_AT_MS + 1)))
            expectEqual(updated.applyPush(OPEN_NOTIFICATION, 11), null)
        },
        TestCase("an update with data of the same age is shown") {
            expectEqual(CLOSED_ACTIVITY.applyUpdate(OPEN_NOTIFICATION), OPEN_ACTIVITY)
        },
        TestCase("an update with older data is ignored") {
            expectEqual(CLOSED_ACTIVITY.applyUpdate(buildNotification("open", staleAtMs = STALE_AT_MS - 1)), null)
        },
    )

private fun listRemovalTests() =
    listOf(
        TestCase("a notification that is still being posted was not removed") {
            expectEqual(CLOSED_ACTIVITY.wasRemoved(isPosted = false, POSTING_DELAY_MS - 1), false)
        },
        TestCase("a notification that is missing after the posting delay was removed") {
            expectEqual(CLOSED_ACTIVITY.wasRemoved(isPosted = false, POSTING_DELAY_MS), true)
        },
        TestCase("a posted notification was not removed") {
            expectEqual(CLOSED_ACTIVITY.wasRemoved(isPosted = true, POSTING_DELAY_MS), false)
        },
        TestCase("an activity runs until its dismissal time") {
            expectEqual(OPEN_ACTIVITY.getTimeoutMs(DISMISS_AT_MS - 1), 1L)
        },
        TestCase("an activity ends at its dismissal time") {
            expectEqual(OPEN_ACTIVITY.getTimeoutMs(DISMISS_AT_MS), null)
        },
        TestCase("a new closure cancels the dismissal") {
            expectEqual(OPEN_ACTIVITY.applyUpdate(buildNotification())?.getTimeoutMs(0), EXPIRES_AT_MS)
        },
        TestCase("a later dismissal time does not extend the expiry") {
            val activity = CLOSED_ACTIVITY.copy(notification = buildNotification(dismissAtMs = EXPIRES_AT_MS + 1))
            expectEqual(activity.getTimeoutMs(EXPIRES_AT_MS), null)
        },
    )

private fun listDrawingTests() =
    listOf(
        TestCase("the status is shown until the stale time") {
            expectEqual(buildNotification().selectEntry(STALE_AT_MS - 1).status, "closed")
        },
        TestCase("the status is unknown from the stale time") {
            expectEqual(buildNotification().selectEntry(STALE_AT_MS).status, "unknown")
        },
        TestCase("a redraw is due at the next entry") {
            expectEqual(CLOSED_ACTIVITY.getRedrawTimeMs(0), STALE_AT_MS)
        },
        TestCase("a redraw is due at a dismissal that precedes the next entry") {
            expectEqual(OPEN_ACTIVITY.getRedrawTimeMs(0), DISMISS_AT_MS)
        },
        TestCase("after the last entry a redraw is due at the expiry") {
            expectEqual(CLOSED_ACTIVITY.getRedrawTimeMs(STALE_AT_MS), EXPIRES_AT_MS)
        },
        TestCase("progress stays between empty and full") {
            val entry = buildEntry(0, "closed").copy(progressRangeMs = 1_000L..2_000L)
            expectEqual(listOf(0L, 1_250L, 9_000L).map(entry::getProgress), listOf(0, 25, PROGRESS_MAX))
        },
    )

fun listActivityTests(): List<TestCase> = listOrderingTests() + listRemovalTests() + listDrawingTests()
