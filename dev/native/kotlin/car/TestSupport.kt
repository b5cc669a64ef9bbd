package app.bascule.car.core

import app.bascule.testing.runTests
import java.io.File

private lateinit var fixtureDirectory: File

fun parseJson(text: String) = JsonObject(FixtureParser(text).parseValue())

fun readFixture(fileName: String) = File(fixtureDirectory, fileName).readText()

fun readCases(fileName: String) = (FixtureParser(readFixture(fileName)).parseValue() as List<*>).map(::JsonObject)

fun main(arguments: Array<String>) {
    fixtureDirectory = File(arguments.single())
    runTests(listContentTests() + listFormatTests() + listQuotaTests() + listRepositoryTests())
}
