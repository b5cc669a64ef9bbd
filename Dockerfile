# The server only. The image holds neither React Native nor dev/.

FROM node:20-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY domain/package.json domain/
COPY server/package.json server/

FROM manifests AS build
RUN npm ci --workspace server
COPY domain domain
COPY server server
RUN npm run build --workspace server

FROM manifests
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
RUN npm ci --workspace server --omit=dev && npm cache clean --force
COPY --from=build /app/server/dist server/dist
USER node
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "server/dist/main.js"]
