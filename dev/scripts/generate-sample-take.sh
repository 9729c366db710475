#!/bin/sh
# Writes dev/public/sample-take.mp4: synthetic speech with fillers and pauses over the illustration.
# Needs an FFmpeg built with flite, such as Debian's.
set -e
cd "$(dirname "$0")/../.."

inputs=''
count=0
add_phrase() {
  inputs="$inputs flite=voice=slt:text='$1',apad=pad_dur=$2[phrase$count];"
  labels="$labels[phrase$count]"
  count=$((count + 1))
}
add_phrase 'It is not too late to start investing.' 1.4
add_phrase 'Um, you still have thirty years for your money to grow.' 0.2
add_phrase 'Nobody can promise guaranteed returns.' 1.8
add_phrase 'So, um, start with a small amount every month.' 1.2
add_phrase 'Open the account today, and let time do the work.' 0.6

speech_path=$(mktemp)
trap 'rm "$speech_path"' EXIT
ffmpeg -y -loglevel error -filter_complex "$inputs ${labels}concat=n=$count:v=0:a=1" \
  -ar 48000 -f wav "$speech_path"
duration_sec=$(ffprobe -loglevel error -show_entries format=duration -of csv=p=0 "$speech_path")

ffmpeg -y -loglevel error -loop 1 -framerate 30 -i assets/images/creator-coral.jpg -i "$speech_path" \
  -vf "zoompan=z='1.06+0.05*sin(on/60)':x='iw/2-iw/zoom/2':y='ih/2-ih/zoom/2':d=1:s=540x960:fps=30,
    scale=out_range=tv,format=yuv420p" \
  -t "$duration_sec" -c:v libx264 -preset veryfast -crf 27 -g 30 -c:a aac -b:a 64k \
  -movflags +faststart dev/public/sample-take.mp4
