FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
ARG EXPO_PUBLIC_SENTRY_DSN
RUN npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/package \
    npm install --global --ignore-scripts /package/buurtbaken-*.tgz \
    && npm cache clean --force \
    && install --directory --owner node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/ready').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["buurtbaken"]
CMD ["start"]
