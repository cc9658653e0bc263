import pino from "pino";
import pinoHttp from "pino-http";

// An allow-list: headers hold tokens and keys, query strings hold searched addresses, and pg errors hold row values.
const serializers = {
  req: (req) => ({ method: req.method, path: req.originalUrl.split("?")[0] }),
  res: (res) => ({ statusCode: res.statusCode }),
  err: (error) => ({ name: error.name, code: error.code, stack: error.stack }),
};

export const createLogger = (level = "info") => pino({ level, serializers });

export const createRequestLogger = (logger) => pinoHttp({ logger, serializers, wrapSerializers: false });
