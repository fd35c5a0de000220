#!/bin/sh
# Starts the built server with the settings that limit its memory. Run it from this directory.

# glibc maps large buffers separately, and so returns them to the system when they are freed.
export MALLOC_ARENA_MAX=2 MALLOC_MMAP_THRESHOLD_=32768

# A larger young generation saves CPU time. Only Node 20 has room for it within 250 MB.
case $(node --version) in
  v20.*) semi_space_mb=16 ;;
  *) semi_space_mb=8 ;;
esac

# V8 otherwise sizes the heap by the machine's memory.
set -- --max-old-space-size=512 --max-semi-space-size=$semi_space_mb --heap-growing-percent=10

# V8 otherwise allocates in the old generation what concurrent requests hold while they wait for a query,
# and then needs a full collection to free it.
set -- "$@" --no-allocation-site-pretenuring

# While it marks the old generation, Node 24 grows the young generation instead of collecting it.
# This flag turns that off. Node 26 refuses to start with it.
if node --no-separate-gc-phases --eval '' 2>/dev/null; then
  set -- "$@" --no-separate-gc-phases
fi

exec node "$@" dist/main.js
