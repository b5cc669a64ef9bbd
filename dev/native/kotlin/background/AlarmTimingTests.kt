package expo.modules.displaystore.core

import app.bascule.testing.TestCase
import app.bascule.testing.expectEqual

private const val DUE_TIME_MS = 300_000L

/** The delivery times of the alarms for [DUE_TIME_MS], when each is delayed by [windowShare] of its window. */
private fun listDeliveryTimes(windowShare: Double): List<Long> =
    generateSequence(0L) { nowMs ->
        val triggerTimeMs = getAlarmTriggerTimeMs(DUE_TIME_MS, nowMs)
        val delayMs = ((triggerTimeMs - nowMs) * ALARM_WINDOW_RATIO * windowShare).toLong()
        (triggerTimeMs + delayMs).takeIf { nowMs < DUE_TIME_MS }
    }.drop(1).toList()

fun listAlarmTimingTests(): List<TestCase> =
    listOf(
        TestCase("an alarm 20 seconds ahead triggers at its due time") {
            expectEqual(getAlarmTriggerTimeMs(dueTimeMs = 20_000, nowMs = 0), 20_000L)
        },
        TestCase("an alarm further ahead triggers early") {
            expectEqual(getAlarmTriggerTimeMs(dueTimeMs = 20_001, nowMs = 0), 11_429L)
        },
        TestCase("no delay within the system's window exceeds the maximum lateness") {
            val latenessesMs = (0..100).map { percent -> listDeliveryTimes(percent / 100.0).last() - DUE_TIME_MS }
            expectEqual(latenessesMs.filterNot { it in 0..MAX_ALARM_LATENESS_MS }, emptyList<Long>())
        },
        TestCase("five minutes take five alarms when none is delayed") {
            expectEqual(listDeliveryTimes(windowShare = 0.0).size, 5)
        },
    )
