/** The parts of `ggencoder` that this project uses. It publishes no types. */
declare module "ggencoder" {
  export class AisDecode {
    /** `session` holds the earlier fragments of a multi-sentence message. */
    constructor(sentence: string, session?: object);
    /** False also for an incomplete message and for an unsupported type. */
    valid: boolean;
    /** Empty unless the sentence itself is invalid. */
    error: string;
    /** The payload's length in 6-bit characters. */
    msglen: number;
    aistype: number;
    mmsi: string;
    class?: "A" | "B" | "-";
    navstatus?: number;
    lat?: number;
    lon?: number;
    sog?: number;
    cog?: number;
    hdg?: number;
    shipname?: string;
    cargo?: number;
  }

  export class AisEncode {
    constructor(fields: Record<string, string | number>);
    /** One sentence, whatever the payload's length. */
    nmea: string;
  }
}
