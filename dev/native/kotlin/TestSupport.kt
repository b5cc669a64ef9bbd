package app.bascule.car.core

import java.io.File
import kotlin.system.exitProcess

class TestCase(
    val name: String,
    val body: () -> Unit,
)

private lateinit var fixtureDirectory: File

fun expectEqual(
    actual: Any?,
    expected: Any?,
) = check(actual == expected) { "expected $expected, received $actual" }

fun parseJson(text: String) = JsonObject(FixtureParser(text).parseValue())

fun readFixture(fileName: String) = File(fixtureDirectory, fileName).readText()

fun readCases(fileName: String) = (FixtureParser(readFixture(fileName)).parseValue() as List<*>).map(::JsonObject)

fun main(arguments: Array<String>) {
    fixtureDirectory = File(arguments.single())
    val testCases = listContentTests() + listFormatTests() + listQuotaTests() + listRepositoryTests()
    val failures = testCases.mapNotNull { test -> runCatching(test.body).exceptionOrNull()?.let { "Failed: ${test.name}: $it" } }
    failures.forEach(::println)
    println("${testCases.size - failures.size} of ${testCases.size} Kotlin tests passed")
    exitProcess(if (failures.isEmpty()) 0 else 1)
}
