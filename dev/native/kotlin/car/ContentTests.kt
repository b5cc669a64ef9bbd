package app.bascule.car.core

import app.bascule.testing.TestCase
import app.bascule.testing.expectEqual
import java.util.TimeZone

/** The source of an entry of carCases.json. */
fun buildSource(fixture: JsonObject): CarSource {
    val document = DisplayStatus(parseJson(readFixture(fixture.getString("documentFileName"))))
    val settings = SharedSettings(fixture.getObject("settings"))
    return CarSource(
        CarData(document, settings, fixture.getBoolean("isOffline")),
        position = fixture.getObjectOrNull("position")?.let(::Coordinates),
        deviceTimeMs = fixture.getLong("nowMs") - settings.clockOffsetMs,
        timeZone = TimeZone.getTimeZone(fixture.getString("timeZone")),
    )
}

private fun expectList(
    list: CarList,
    expected: JsonObject,
) {
    expectEqual(list.rows.map { "${it.name} | ${it.status.jsonName} | ${it.summary}" }, expected.getStrings("rows"))
    expectEqual(list.notice, expected.getStringOrNull("notice"))
}

private fun listCaseTests(fixture: JsonObject): List<TestCase> {
    val name = fixture.getString("name")
    val source = buildSource(fixture)
    val detail = source.buildDetail(fixture.getString("bridgeId"))
    return listOf(
        TestCase("$name: list") { expectList(source.buildList(source.sortBridges()), fixture.getObject("list")) },
        TestCase("$name: map") { expectList(source.buildList(source.listMapBridges()), fixture.getObject("map")) },
        TestCase("$name: detail") {
            val expected = fixture.getObjectOrNull("detail")
            expectEqual(detail?.statusText, expected?.getString("statusText"))
            expectEqual(detail?.otherCrossing, expected?.getStringOrNull("otherCrossing"))
            expectEqual(detail?.notice, expected?.getStringOrNull("notice"))
        },
        TestCase("$name: actions") {
            val expected = fixture.getObjects("actions").map { CarAction(it.getString("title"), it.getString("androidUri")) }
            expectEqual(detail?.actions.orEmpty(), expected)
        },
    )
}

fun listContentTests(): List<TestCase> = readCases("carCases.json").flatMap(::listCaseTests)

private fun createDistanceTest(fixture: JsonObject): TestCase {
    val locale = fixture.getString("locale")
    val expected = fixture.getString("expected")
    return TestCase("$locale writes $expected") {
        val units = Units.valueOf(fixture.getString("units").uppercase())
        expectEqual(formatDistance(fixture.getDouble("distanceMeters"), units, locale), expected)
    }
}

private fun createTimeTest(fixture: JsonObject): TestCase {
    val locale = fixture.getString("locale")
    val expected = fixture.getString("expected")
    return TestCase("$locale writes $expected") {
        val timeZone = TimeZone.getTimeZone(fixture.getString("timeZone"))
        val formatter = TimeFormatter(locale, fixture.getBoolean("uses24HourClock"), timeZone)
        expectEqual(formatter.format(TimedText(fixture.getObject("text")), fixture.getLong("nowMs")), expected)
    }
}

fun listFormatTests(): List<TestCase> =
    readCases("distanceCases.json").map(::createDistanceTest) + readCases("timeCases.json").map(::createTimeTest)
