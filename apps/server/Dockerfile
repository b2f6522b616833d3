# Build from the repository root: docker build -f apps/server/Dockerfile -t forecast-server .
FROM node:22-slim
ENV NODE_ENV=production
WORKDIR /app

COPY package.json package-lock.json .npmrc ./
COPY packages/core/package.json packages/core/
COPY apps/server/package.json apps/server/
RUN npm ci --omit=dev --workspace apps/server && npm cache clean --force

COPY packages/core/src packages/core/src
COPY apps/server/src apps/server/src
COPY apps/server/migrations apps/server/migrations

USER node
WORKDIR /app/apps/server
EXPOSE 8787
# The package's start script, without the memory cost of an npm process.
CMD ["node", "--max-old-space-size=512", "--max-semi-space-size=16", "--no-allocation-site-pretenuring", "--import", "tsx", "src/main.ts"]
