package app.bascule.testing

import expo.modules.displaystore.core.listAlarmTimingTests
import expo.modules.ongoingnotification.core.listActivityTests

fun main() = runTests(listActivityTests() + listAlarmTimingTests())
