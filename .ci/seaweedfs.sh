# Sourced by .ci/run. Provides the S3-compatible store that the photo tests use.

print_free_ports() {
  node -e '
    const servers = Array.from({ length: process.argv[1] }, () => net.createServer().unref());
    Promise.all(servers.map((server) => events.once(server.listen(0, "127.0.0.1"), "listening")))
      .then(() => console.log(servers.map((server) => server.address().port).join(" ")));
  ' "$1"
}

# Starts the SeaweedFS in $1/env on loopback, and exports the TEST_S3_ settings.
start_seaweedfs() {
  local directory=$1 ports
  mkdir -p "$directory/data"

  read -ra ports <<<"$(print_free_ports 8)"
  TEST_S3_URL="http://127.0.0.1:${ports[0]}"
  TEST_S3_ACCESS_KEY_ID=tests
  TEST_S3_SECRET_ACCESS_KEY=$(node -p 'crypto.randomUUID()')
  export TEST_S3_URL TEST_S3_ACCESS_KEY_ID TEST_S3_SECRET_ACCESS_KEY
  cat >"$directory/s3.json" <<JSON
{"identities": [{
  "name": "tests",
  "credentials": [{"accessKey": "$TEST_S3_ACCESS_KEY_ID", "secretKey": "$TEST_S3_SECRET_ACCESS_KEY"}],
  "actions": ["Admin", "Read", "Write", "List"]
}]}
JSON

  # An empty environment keeps it from adopting the machine's AWS credentials or proxy.
  env -i "$directory/env/bin/weed" -logtostderr=true server -dir="$directory/data" \
    -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
    -s3 -s3.config="$directory/s3.json" -s3.iam=false -s3.port.iceberg=0 \
    -s3.port="${ports[0]}" -s3.port.grpc="${ports[1]}" -s3.localSocket="$directory/s3.sock" \
    -master.port="${ports[2]}" -master.port.grpc="${ports[3]}" -master.volumeSizeLimitMB=16 \
    -volume.port="${ports[4]}" -volume.port.grpc="${ports[5]}" \
    -volume.max=100 -volume.minFreeSpace=50MiB \
    -filer.port="${ports[6]}" -filer.port.grpc="${ports[7]}" \
    -filer.localSocket="$directory/filer.sock" >"$directory/log" 2>&1 &
  seaweedfs_pid=$!
  seaweedfs_ports=("${ports[@]}")
}

wait_for_seaweedfs() {
  curl --silent --fail --output /dev/null --noproxy '*' \
    --retry 60 --retry-delay 1 --retry-connrefused "$TEST_S3_URL/status" && return
  tail "$1/log" >&2
  return 1
}

stop_seaweedfs() {
  [[ -n ${seaweedfs_pid:-} ]] || return 0
  # Its data is temporary, and a graceful stop takes ten seconds.
  kill -KILL "$seaweedfs_pid" || true
  wait "$seaweedfs_pid" 2>/dev/null || true
  for port in "${seaweedfs_ports[@]}"; do rm -f /tmp/seaweedfs-*-grpc-"$port".sock; done
}
