#!/bin/sh
# Makes the demo cast's sample: a 16 s loop in three sizes and as audio, in 2 s fMP4 segments.
# The picture and the sound are both synthetic. Needs ffmpeg with libx264, and the Roboto font.
set -eu
cd "$(dirname "$0")"

# A quiet chord that swells once a loop.
sound='aevalsrc=0.02*sin(PI*t/16)*(sin(2*PI*220*t)+sin(2*PI*277*t)+sin(2*PI*330*t)):s=48000:d=16'

text='drawtext=font=Roboto:x=(w-tw)/2'
dot='drawtext=font=DejaVu Sans:text=●:fontsize=44'
picture="gradients=s=1280x720:c0=0x2b2148:c1=0x10171f:x0=0:y0=0:x1=1279:y1=719:speed=0.00001:r=15:d=16,
trim=end_frame=1,loop=239:1,setpts=N/15/TB,
$dot:fontcolor=0x72f8b9:x=620+470*cos(PI*t/8):y=340+250*sin(PI*t/8),
$dot:fontcolor=0xf87672:x=620-470*cos(PI*t/8):y=340-250*sin(PI*t/8),
$text:y=190:fontsize=64:fontcolor=white:text=Demo cast,
$text:y=480:fontsize=30:fontcolor=0xb8b8c0:text=A sample on a loop"

package() {
  name=$1
  shift
  rm -rf "$name"
  mkdir "$name"
  ffmpeg -v error "$@" -c:a aac -b:a 16k -ac 1 -t 15.98 -f hls -hls_time 2 -hls_list_size 0 \
    -hls_segment_type fmp4 -hls_segment_filename "$name/%d.m4s" "$name/made.m3u8"
  rm "$name/made.m3u8"
}

package audio -f lavfi -i "$sound"
for size in 640x360 852x480 1280x720; do
  package "${size#*x}p" -f lavfi -i "$picture" -f lavfi -i "$sound" -s "$size" -pix_fmt yuv420p \
    -c:v libx264 -profile:v main -level 3.1 -preset slow -crf 30 -g 30 -sc_threshold 0 -bf 0
done
