package app.bascule.testing

import kotlin.system.exitProcess

class TestCase(
    val name: String,
    val body: () -> Unit,
)

fun expectEqual(
    actual: Any?,
    expected: Any?,
) = check(actual == expected) { "expected $expected, received $actual" }

/** Exits with status 1 when one of [testCases] fails. */
fun runTests(testCases: List<TestCase>) {
    val failures = testCases.mapNotNull { test -> runCatching(test.body).exceptionOrNull()?.let { "Failed: ${test.name}: $it" } }
    failures.forEach(::println)
    println("${testCases.size - failures.size} of ${testCases.size} Kotlin tests passed")
    exitProcess(if (failures.isEmpty()) 0 else 1)
}
