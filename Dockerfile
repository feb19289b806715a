FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && mkdir /package && npm pack --pack-destination /package

FROM node:20-bookworm-slim
# `lanka-info backup` and `restore` call pg_dump and pg_restore.
RUN apt-get update \
  && apt-get install --yes --no-install-recommends postgresql-client \
  && rm -rf /var/lib/apt/lists/*
RUN --mount=from=build,source=/package,target=/package \
  npm install --global /package/*.tgz && npm cache clean --force
RUN install --directory --owner node /data
USER node
WORKDIR /data
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["lanka-info"]
CMD ["serve"]
