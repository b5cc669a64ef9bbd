package app.bascule.car.core

import app.bascule.testing.TestCase
import app.bascule.testing.expectEqual

private fun findSource(caseName: String) = buildSource(readCases("carCases.json").single { it.getString("name") == caseName })

private fun RowOrder.showRows(source: CarSource) = source.buildList(selectBridges(source, source.sortBridges())).rows

private fun RowOrder.showFirstId(source: CarSource) = showRows(source).first().id

private fun listOrderTests(): List<TestCase> {
    val atClarence = findSource("Closed, with another crossing")
    val nearLakeshore = findSource("Inside the radius")

    fun createOrder(shownSource: CarSource) = RowOrder().apply { showRows(shownSource) }
    return listOf(
        TestCase("rows keep their order while the car moves") {
            expectEqual(createOrder(atClarence).showFirstId(nearLakeshore), "clarence-st")
        },
        TestCase("rows are sorted again after a reset") {
            expectEqual(createOrder(atClarence).apply { resetOrder() }.showFirstId(nearLakeshore), "lakeshore-rd")
        },
        TestCase("the first position sorts the rows") {
            expectEqual(createOrder(findSource("No location")).showFirstId(atClarence), "clarence-st")
        },
        TestCase("the first data fills the rows") {
            expectEqual(createOrder(findSource("No data yet")).showFirstId(atClarence), "clarence-st")
        },
        TestCase("a row that keeps its index still becomes stale") {
            expectEqual(createOrder(atClarence).showRows(findSource("After the stale time")).first().status, BridgeStatus.UNKNOWN)
        },
        TestCase("only the first row carries the notice") {
            val list = findSource("Offline").run { buildList(sortBridges()) }
            expectEqual(list.rows.filter { list.notice in list.listLines(it) }, list.rows.take(1))
        },
    )
}

private fun listPaneTests(): List<TestCase> {
    val source = findSource("Closed, with another crossing")
    val closedDetail = source.buildDetail("clarence-st")
    val openDetail = source.buildDetail("main-st")

    fun PaneLayout.listTitles(detail: CarDetail?) = listRows(detail, source.labels).map { it.title }
    return listOf(
        TestCase("a pane keeps its row titles when the bridge opens") {
            expectEqual(PaneLayout(closedDetail).listTitles(openDetail), listOf("Status", "Other crossing", "Distance"))
        },
        TestCase("a pane keeps its row titles when the bridge closes") {
            expectEqual(PaneLayout(openDetail).listTitles(closedDetail), listOf("Status", "Distance"))
        },
        TestCase("a pane without a crossing row names the crossing under the status") {
            val statusRow = PaneLayout(openDetail).listRows(closedDetail, source.labels).first()
            expectEqual(statusRow.lines.last(), "Other crossing · ${closedDetail?.otherCrossing}")
        },
        TestCase("a bridge that left the document is unknown") {
            expectEqual(PaneLayout(openDetail).listRows(null, source.labels).first().status, BridgeStatus.UNKNOWN)
        },
    )
}

fun listQuotaTests(): List<TestCase> = listOrderTests() + listPaneTests()
