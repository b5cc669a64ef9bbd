package app.bascule.car.core

import app.bascule.testing.TestCase
import app.bascule.testing.expectEqual
import java.io.IOException

/** A repository over files in memory, whose requests are recorded and never sent. */
private class TestStore {
    val files =
        mutableMapOf(
            "settings.json" to readFixture("sharedSettings.json"),
            "display-status.json" to readFixture("emptyDisplayStatus.json"),
        )
    val requestedUrls = mutableListOf<String>()

    /** Null is a failed request. */
    var responseText: String? = readFixture("displayStatus.json")
    val repository = CarRepository(files::get, files::set, ::fetchText, ::parseJson)

    fun refreshData() = repository.refreshData(checkNotNull(repository.loadData()))

    fun setLanguage(locale: String) {
        files["settings.json"] = readFixture("sharedSettings.json").replace("\"en\"", "\"$locale\"")
    }

    private fun fetchText(url: String): String {
        requestedUrls.add(url)
        return responseText ?: throw IOException("No response for url $url")
    }
}

private fun createStoreTest(
    name: String,
    body: TestStore.() -> Unit,
) = TestCase(name) { TestStore().body() }

fun listRepositoryTests(): List<TestCase> =
    listOf(
        createStoreTest("there is no data before the app's first launch") {
            files.clear()
            expectEqual(repository.loadData(), null)
        },
        createStoreTest("a corrupt file counts as missing") {
            files["display-status.json"] = "{}"
            expectEqual(repository.loadData(), null)
        },
        createStoreTest("a response replaces the document") {
            expectEqual(refreshData().document.bridges.size, 15)
        },
        createStoreTest("a response is stored") {
            refreshData()
            expectEqual(files["display-status.json"], responseText)
        },
        createStoreTest("a late response does not replace a newer stored document") {
            refreshData()
            responseText = readFixture("emptyDisplayStatus.json")
            refreshData()
            expectEqual(files["display-status.json"], readFixture("displayStatus.json"))
        },
        createStoreTest("a failed request means offline") {
            responseText = null
            expectEqual(refreshData().isOffline, true)
        },
        createStoreTest("a response ends the offline state") {
            val offlineData = refreshData().run { CarData(document, settings, isOffline = true) }
            expectEqual(repository.refreshData(offlineData).isOffline, false)
        },
        createStoreTest("an invalid response keeps the last good document") {
            refreshData()
            responseText = "<html>"
            expectEqual(refreshData().document.bridges.size, 15)
        },
        createStoreTest("a request names only the session's language") {
            setLanguage("fr")
            refreshData()
            expectEqual(requestedUrls, listOf("https://api.example.com/display-status?locale=en"))
        },
        createStoreTest("a document in another language than the app's is not stored") {
            setLanguage("fr")
            refreshData()
            expectEqual(files["display-status.json"], readFixture("emptyDisplayStatus.json"))
        },
    )
