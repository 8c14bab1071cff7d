FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /daybraid-server ./cmd/server

# The image has CA certificates and no shell. Migrations and time zones are in the binary.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /daybraid-server /daybraid-server
EXPOSE 8080
ENTRYPOINT ["/daybraid-server"]
