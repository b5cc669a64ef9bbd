package app.bascule.car.core

private val TOKEN_PATTERN = Regex(""""[^"\\]*"|[-+.\w]+|\S""")

/** Parses JSON without string escapes, in place of Android's org.json, which the JDK lacks. */
class FixtureParser(
    text: String,
) {
    private val tokens = TOKEN_PATTERN.findAll(text).mapTo(ArrayDeque()) { it.value }

    fun parseValue(): Any? =
        when (val token = tokens.removeFirst()) {
            "{" -> parseItems("}", ::parseField).toMap()
            "[" -> parseItems("]", ::parseValue)
            "null" -> null
            "true", "false" -> token.toBoolean()
            else -> if (token.startsWith('"')) token.removeSurrounding("\"") else token.toDouble()
        }

    private fun parseField(): Pair<Any?, Any?> {
        val key = parseValue()
        check(tokens.removeFirst() == ":") { "Expected a colon after key $key" }
        return key to parseValue()
    }

    private fun <Item> parseItems(
        closingToken: String,
        parseItem: () -> Item,
    ): List<Item> =
        buildList {
            while (tokens.first() != closingToken) {
                add(parseItem())
                if (tokens.first() == ",") tokens.removeFirst()
            }
            tokens.removeFirst()
        }
}
