# Build from the repository root: docker build --tag porchlight server
FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /output/porchlight ./cmd/porchlight && mkdir /output/uploads

# The base image supplies CA certificates and the unprivileged user 65532.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/porchlight /usr/local/bin/porchlight
COPY --from=build --chown=65532:65532 /output/uploads /uploads
ENV UPLOAD_DIRECTORY=/uploads
VOLUME /uploads
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/porchlight"]
CMD ["serve"]
