import { parseConfiguration } from "./configuration";

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://bascule@127.0.0.1/bascule",
  SEAWAY_BASE_URL: "http://127.0.0.1/bridgestatus",
};

function parseWith(variables: Record<string, string | undefined>) {
  return parseConfiguration({ ...REQUIRED_VARIABLES, ...variables });
}

test("the default poll intervals are 10 and 5 seconds", () => {
  expect(parseWith({}).seaway).toMatchObject({
    idlePollIntervalMs: 10_000,
    activePollIntervalMs: 5000,
  });
});

test("an empty variable takes its default", () => {
  expect(parseWith({ PORT: "", AIS_TCP_ADDRESSES: "" })).toMatchObject({
    port: 3000,
    aisAddresses: [],
  });
});

test("the base URL gets a trailing slash", () => {
  expect(parseWith({}).seaway.baseUrl).toBe("http://127.0.0.1/bridgestatus/");
});

test("AIS addresses are a comma-separated list", () => {
  const variables = { AIS_TCP_ADDRESSES: "127.0.0.1:4001, localhost:4002" };
  expect(parseWith(variables).aisAddresses).toEqual([
    { host: "127.0.0.1", port: 4001 },
    { host: "localhost", port: 4002 },
  ]);
});

test.each([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "mysql://127.0.0.1/bascule"],
  ["SEAWAY_BASE_URL", undefined],
  ["SEAWAY_BASE_URL", "bridgestatus"],
  ["PORT", "http"],
  ["PORT", "65536"],
  ["LOG_LEVEL", "loud"],
  ["TRUST_PROXY", "true"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
  ["SEAWAY_IDLE_POLL_INTERVAL_MS", "600000"],
  ["SEAWAY_ACTIVE_POLL_INTERVAL_MS", "5"],
  ["AIS_TCP_ADDRESSES", "localhost"],
  ["AIS_TCP_ADDRESSES", "localhost:70000"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(name);
});

test("an incomplete APNs group names a missing variable", () => {
  expect(() => parseWith({ APNS_KEY_ID: "ABCDEFGHIJ" })).toThrow(
    "APNS_TEAM_ID",
  );
});

test("the error does not repeat an invalid database URL", () => {
  const parse = () => parseWith({ DATABASE_URL: "mysql://user:secret@host" });
  expect(parse).not.toThrow("secret");
});
